{% extends "moderation/base_centered.html" %}
{% import "moderation/macros.html" as ui with context %}
{% block title %}Moderator sign-in{% endblock %}
{% block content %}
<p class="muted">We’ll email you a one-time code.</p>
<form class="stack" method="post">
  {{ ui.render_csrf_field() }}
  <label>
    Email
    <input name="email" type="email" value="{{ request.form.email }}" autocomplete="email" required autofocus {{ ui.mark_invalid(error) }}>
  </label>
  {{ ui.render_error(error) }}
  <button class="button primary">Send code</button>
</form>
{% endblock %}
