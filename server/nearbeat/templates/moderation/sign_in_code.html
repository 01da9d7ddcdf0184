{% extends "moderation/base_centered.html" %}
{% import "moderation/macros.html" as ui with context %}
{% block title %}Check your email{% endblock %}
{% block content %}
<p class="muted">We sent a 6-digit code to <strong>{{ session.email }}</strong></p>
<form class="stack" method="post">
  {{ ui.render_csrf_field() }}
  <label>
    Code
    <input class="code" name="code" inputmode="numeric" autocomplete="one-time-code" maxlength="12" required autofocus {{ ui.mark_invalid(error) }}>
  </label>
  {{ ui.render_error(error) }}
  <button class="button primary">Sign in</button>
</form>
<form class="links" method="post" action="{{ url_for('.send_code') }}">
  {{ ui.render_csrf_field() }}
  <button class="link" name="email" value="{{ session.email }}">Send a new code</button>
  <a class="link" href="{{ url_for('.show_email_form') }}">Use another email</a>
</form>
{% endblock %}
