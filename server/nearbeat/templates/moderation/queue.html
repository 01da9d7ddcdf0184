{% extends "moderation/base_signed_in.html" %}
{% set section = "reports" %}
{% block title %}Reports{% endblock %}
{% block content %}
<h1>Reports</h1>
<div class="filters">
  <nav class="segments" aria-label="State">
    {% for state in states %}
    <a href="{{ url_for('.show_queue', state=state, reason=filters.reason) }}" {{ ui.mark_current(state == filters.state) }}>{{ state | capitalize }}</a>
    {% endfor %}
  </nav>
  <nav class="chips" aria-label="Reason">
    {% for reason in reasons %}
    <a href="{{ url_for('.show_queue', state=filters.state, reason=reason) }}" {{ ui.mark_current(reason == filters.reason) }}>{{ (reason or "any reason") | capitalize }}</a>
    {% endfor %}
  </nav>
</div>
{% if reports.total %}
  {{ ui.render_report_list(reports) }}
  {{ ui.render_pagination(reports, {"state": filters.state, "reason": filters.reason}) }}
{% elif filters.state in ("open", "all") and not filters.reason %}
  {{ ui.render_empty_state("All caught up", "New reports from members will appear here.") }}
{% else %}
  {% call ui.render_empty_state("No matching reports", "Try another state or reason.") %}
  <a class="link" href="{{ url_for('.show_queue', state='all') }}">Show all reports</a>
  {% endcall %}
{% endif %}
{% endblock %}
