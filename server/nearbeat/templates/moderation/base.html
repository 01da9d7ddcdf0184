<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="robots" content="noindex">
    <title>{% block title %}{% endblock %} · Nearbeat Moderation</title>
    <link rel="icon" href="{{ url_for('static', filename='moderation/logo.svg') }}">
    <link rel="stylesheet" href="{{ url_for('static', filename='moderation/theme.css') }}">
    <link rel="stylesheet" href="{{ url_for('static', filename='moderation/controls.css') }}">
    <link rel="stylesheet" href="{{ url_for('static', filename='moderation/layout.css') }}">
  </head>
  <body>{% block body %}{% endblock %}</body>
</html>
