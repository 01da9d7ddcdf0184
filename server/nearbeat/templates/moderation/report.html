{% extends "moderation/base_signed_in.html" %}
{% set section = "reports" %}
{% set target = report.target %}
{% block title %}{{ report.reason | capitalize }}{% endblock %}
{% block content %}
<a class="link back" href="{{ url_for('.show_queue') }}">‹ Reports</a>
<div class="title">
  <h1>{{ self.title() }}</h1>
  {{ ui.render_badge(report.state) }}
</div>
<div class="report">
  <section class="stack">
    <h2>Reported by</h2>
    <div class="card">
      <div class="row">
        {{ ui.render_avatar(report.reporter) }}
        <div class="row-text">
          <p><strong>{{ ui.render_name(report.reporter) }}</strong></p>
          <p class="caption">{{ ui.render_time(report.created_at) }}</p>
        </div>
      </div>
      {% if report.note %}
      <p class="note" dir="auto">{{ report.note }}</p>
      {% else %}
      <p class="note muted">They didn’t add a note.</p>
      {% endif %}
    </div>
  </section>

  <section class="stack">
    <h2>Attached messages</h2>
    {% if report.messages %}
    <ol class="card thread">
      {% for message in report.messages %}
      <li class="message {{ 'from-reporter' if message.is_from_reporter }}">
        <p class="bubble" dir="auto">
          {%- if message.kind == "nudge" %}<em>Sent a nudge</em>
          {%- elif message.kind == "reaction" %}<em>Reacted</em> {{ message.body }}
          {%- else %}{{ message.body }}{% endif -%}
        </p>
        <p class="caption">
          {{ "Reporter" if message.is_from_reporter else "Reported member" }} · {{ ui.render_time(message.created_at, "%b %d, %H:%M") }}
        </p>
      </li>
      {% endfor %}
    </ol>
    <p class="caption">The reporter chose these messages. The rest of the chat stays private.</p>
    {% else %}
    <p class="card note muted">No messages were attached.</p>
    {% endif %}
  </section>

  <section class="stack decision">
    <h2>Reported member</h2>
    <div class="card">
      <div class="row">
        {{ ui.render_avatar(target) }}
        <div class="row-text">
          <p><strong>{{ ui.render_name(target) }}</strong></p>
          {{ ui.render_membership(target) }}
        </div>
      </div>
      <div class="stack card-body">
        {% if report.target_name != target.display_name %}
        <p class="muted">Named <strong><bdi>{{ report.target_name }}</bdi></strong> when reported.</p>
        {% endif %}
        {% if target.state == "suspended" %}
          <p>{{ ui.render_badge(target.state) }}</p>
          {{ ui.render_unsuspend_action(target) }}
        {% else %}
          {% call ui.render_action("suspend", "Suspend", url_for(".suspend_target", report_id=report.id), "destructive") %}
          <h2>Suspend {{ ui.render_name(target) }}?</h2>
          <p class="muted">They’ll be signed out, their trip will end and their friends won’t see them. All open reports about them will close. You can undo a suspension.</p>
          {% endcall %}
        {% endif %}
        {% if report.state == "open" %}
          {% call ui.render_action("dismiss", "Dismiss report", url_for(".dismiss_report", report_id=report.id)) %}
          <h2>Dismiss this report?</h2>
          <p class="muted">It leaves the queue. Neither member is told.</p>
          {% endcall %}
        {% endif %}
      </div>
    </div>
  </section>

  <section class="stack">
    <h2>Other reports about this member</h2>
    {% if other_reports.total %}
    {{ ui.render_report_list(other_reports) }}
    {{ ui.render_pagination(other_reports, {"report_id": report.id}) }}
    {% else %}
    <p class="card note muted">This is the only one.</p>
    {% endif %}
  </section>

  {% if actions %}
  <section class="stack">
    <h2>Recent actions</h2>
    {{ ui.render_action_list(actions) }}
  </section>
  {% endif %}
</div>
{% endblock %}
