{% extends "moderation/base_centered.html" %}
{% block title %}{{ title }}{% endblock %}
{% block content %}
<p class="muted">{{ advice }}</p>
<div class="stack">
  <a class="button primary" href="{{ url_for('moderation.pages.show_queue') }}">Back to Moderation</a>
</div>
{% endblock %}
