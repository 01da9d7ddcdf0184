{% macro mark_current(is_current) %}{% if is_current %}aria-current="page"{% endif %}{% endmacro %}

{% macro mark_invalid(error) %}{% if error %}aria-invalid="true" aria-describedby="error"{% endif %}{% endmacro %}

{% macro render_error(error) %}
{% if error %}<p class="error" id="error" role="alert">{{ error }}</p>{% endif %}
{% endmacro %}

{% macro render_csrf_field() %}<input type="hidden" name="csrf_token" value="{{ csrf_token() }}">{% endmacro %}

{% macro render_time(instant, format="%b %d, %Y, %H:%M UTC") -%}
<time datetime="{{ (instant | datetime).isoformat() }}">{{ (instant | datetime).strftime(format) }}</time>
{%- endmacro %}

{% macro render_name(user) %}<bdi>{{ user.display_name }}</bdi>{% endmacro %}

{% macro render_avatar(user) %}
<span class="avatar avatar-{{ user.id.int % 5 }}" aria-hidden="true">{{ user.display_name[0] | upper }}</span>
{% endmacro %}

{% macro render_badge(state) %}<span class="badge badge-{{ state }}">{{ state | capitalize }}</span>{% endmacro %}

{% macro render_membership(user) %}
<p class="caption facts">
  <span>Joined {{ render_time(user.created_at, "%b %Y") }}</span>
  <span>ID {{ user.id.hex[:8] }}</span>
</p>
{% endmacro %}

{% macro render_empty_state(heading, text) %}
<div class="card empty">
  <h2>{{ heading }}</h2>
  <p class="muted">{{ text }}</p>
  {{ caller() if caller }}
</div>
{% endmacro %}

{% macro render_pagination(page, arguments={}) %}
{% if page.pages > 1 %}
<nav class="pagination" aria-label="Pages">
  {% if page.has_prev %}
  <a class="link" rel="prev" href="{{ url_for(request.endpoint, page=page.prev_num, **arguments) }}">‹ Previous</a>
  {% endif %}
  <span class="caption">{{ page.first }}–{{ page.last }} of {{ page.total }}</span>
  {% if page.has_next %}
  <a class="link" rel="next" href="{{ url_for(request.endpoint, page=page.next_num, **arguments) }}">Next ›</a>
  {% endif %}
</nav>
{% endif %}
{% endmacro %}

{% macro render_report_list(reports) %}
<ul class="card list">
  {% for report in reports %}
  <li>
    <a class="row" href="{{ url_for('.show_report', report_id=report.id) }}">
      {{ render_avatar(report.target) }}
      <div class="row-text">
        <div class="row-heading">
          <p class="truncated"><strong>{{ report.reason | capitalize }}</strong> · {{ render_name(report.target) }}</p>
          {{ render_badge(report.state) }}
        </div>
        {% if report.note %}<p class="muted truncated"><bdi>{{ report.note }}</bdi></p>{% endif %}
        <p class="caption facts"><span>From {{ render_name(report.reporter) }}</span> {{ render_time(report.created_at) }}</p>
      </div>
    </a>
  </li>
  {% endfor %}
</ul>
{% endmacro %}

{% macro render_action_list(actions) %}
{% set verbs = {"dismiss": "Dismissed a report about", "suspend": "Suspended", "unsuspend": "Unsuspended"} %}
<ul class="card list">
  {% for action in actions %}
  <li class="row">
    {{ render_avatar(action.target) }}
    <div class="row-text">
      <p>{{ verbs[action.kind] }} <strong>{{ render_name(action.target) }}</strong></p>
      {% if action.note %}<p class="muted">{{ action.note }}</p>{% endif %}
      <p class="caption facts"><span>{{ action.moderator_email }}</span> {{ render_time(action.created_at) }}</p>
    </div>
    {% if action.report_id %}
    <a class="link" href="{{ url_for('.show_report', report_id=action.report_id) }}">Report</a>
    {% endif %}
  </li>
  {% endfor %}
</ul>
{% endmacro %}

{# A button that opens a confirmation, whose heading and text the caller provides. #}
{% macro render_action(id, label, url, variant="") %}
<button class="button {{ variant }}" popovertarget="{{ id }}">{{ label }}</button>
<div class="dialog" id="{{ id }}" role="dialog" aria-label="{{ label }}" popover>
  <form class="stack" method="post" action="{{ url }}">
    {{ render_csrf_field() }}
    {{ caller() }}
    <label>
      Note for the action log (optional)
      <input name="note" maxlength="{{ max_note_length }}" autocomplete="off" autofocus>
    </label>
    <div class="dialog-buttons">
      <button class="button" type="button" popovertarget="{{ id }}" popovertargetaction="hide">Cancel</button>
      <button class="button {{ variant or 'primary' }}">{{ label }}</button>
    </div>
  </form>
</div>
{% endmacro %}

{% macro render_unsuspend_action(user) %}
{% call render_action("unsuspend-" ~ user.id, "Unsuspend", url_for(".unsuspend_user", user_id=user.id)) %}
<h2>Unsuspend {{ render_name(user) }}?</h2>
<p class="muted">They can sign in again, and return to their friends’ circles with sharing as it was.</p>
{% endcall %}
{% endmacro %}
