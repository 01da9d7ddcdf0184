{% extends "moderation/base_signed_in.html" %}
{% set section = "suspended" %}
{% block title %}Suspended{% endblock %}
{% block content %}
<h1>Suspended</h1>
{% if users.total %}
<ul class="card list">
  {% for user in users %}
  <li class="row">
    {{ ui.render_avatar(user) }}
    <div class="row-text">
      <p><strong>{{ ui.render_name(user) }}</strong></p>
      {{ ui.render_membership(user) }}
    </div>
    {{ ui.render_unsuspend_action(user) }}
  </li>
  {% endfor %}
</ul>
{{ ui.render_pagination(users) }}
{% else %}
{{ ui.render_empty_state("Nobody is suspended", "Members you suspend from a report will appear here.") }}
{% endif %}
{% endblock %}
