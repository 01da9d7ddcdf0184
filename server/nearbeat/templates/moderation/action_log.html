{% extends "moderation/base_signed_in.html" %}
{% set section = "log" %}
{% block title %}Action log{% endblock %}
{% block content %}
<h1>Action log</h1>
{% if actions.total %}
{{ ui.render_action_list(actions) }}
{{ ui.render_pagination(actions) }}
{% else %}
{{ ui.render_empty_state("No actions yet", "Every dismissal, suspension and undo is recorded here.") }}
{% endif %}
{% endblock %}
