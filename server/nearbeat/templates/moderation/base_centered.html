{% extends "moderation/base.html" %}
{% block body %}
<main class="centered">
  <img src="{{ url_for('static', filename='moderation/logo.svg') }}" alt="Nearbeat" width="72" height="72">
  <h1>{{ self.title() }}</h1>
  {% block content %}{% endblock %}
</main>
{% endblock %}
