{% extends "moderation/base.html" %}
{% import "moderation/macros.html" as ui with context %}
{% block body %}
<header class="header">
  <a class="brand" href="{{ url_for('.show_queue') }}">
    <img src="{{ url_for('static', filename='moderation/logo.svg') }}" alt="" width="30" height="30">
    Nearbeat <span class="muted">Moderation</span>
  </a>
  <nav class="tabs" aria-label="Main">
    <a href="{{ url_for('.show_queue') }}" {{ ui.mark_current(section == "reports") }}>
      Reports
      {% if open_report_count %}<span class="count" title="Open reports">{{ open_report_count }}</span>{% endif %}
    </a>
    <a href="{{ url_for('.show_suspended_users') }}" {{ ui.mark_current(section == "suspended") }}>Suspended</a>
    <a href="{{ url_for('.show_action_log') }}" {{ ui.mark_current(section == "log") }}>Action log</a>
  </nav>
  <form class="account" method="post" action="{{ url_for('.sign_out') }}">
    {{ ui.render_csrf_field() }}
    <span class="caption">{{ g.moderator.email }}</span>
    <button class="link">Sign out</button>
  </form>
</header>
<main class="page">
  {% for notice in get_flashed_messages() %}<p class="notice" role="status">{{ notice }}</p>{% endfor %}
  {% block content %}{% endblock %}
</main>
{% endblock %}
