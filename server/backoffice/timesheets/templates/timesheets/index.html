{% extends "timesheets/layout.html" %}

{% block head %}{{ block.super }}<script src="{% static 'timesheets/selection.js' %}" type="module" blocking="render"></script>{% endblock %}

{% block title %}{% translate "Timesheets" %}{% endblock %}
{% block subtitle %}
  <span class="print-only">{{ week_start|full_date }} – {{ week_end|full_date }} ·</span>
  {{ request.user.company.time_zone|zone_name }} · {% blocktranslate with weekday=week_start|date:"l" %}week starts {{ weekday }}{% endblocktranslate %}
{% endblock %}

{% block actions %}
  {% include "timesheets/parts/add_button.html" with day=default_day %}
  <button id="approve-selected" class="button primary" disabled hx-post="{% url 'timesheets:approve_selected' %}" hx-include="[name=entry_ids]" hx-sync="this:drop"
          data-empty-label="{% translate 'Approve selected' %}" data-count-label="{% translate 'Approve {count} selected' %}">
    {% icon "check" %}<span>{% translate "Approve selected" %}</span>
  </button>
{% endblock %}

{% block content %}
  <form class="filters" {% filter_attributes %} hx-select-oob="#week-switcher,#review-count,#ready-count">
    <input type="hidden" name="week" value="{{ week_start.isoformat }}">
    {% include "timesheets/parts/week_switcher.html" %}
    {{ form.project.as_field_group }}
    {% with status=form.cleaned_data.status %}
      <div class="segmented" role="radiogroup" aria-label="{% translate 'Status' %}">
        <label><input type="radio" name="status" value="" {% if not status %}checked{% endif %}>{% translate "All" context "timesheets" %}</label>
        <label>
          <input type="radio" name="status" value="review" {% if status == "review" %}checked{% endif %}>
          <span id="review-count" data-live="timeEntries">{% translate "To review" %} ({{ status_counts.review|floatformat:"g" }})</span>
        </label>
        <label>
          <input type="radio" name="status" value="ready" {% if status == "ready" %}checked{% endif %}>
          <span id="ready-count" data-live="timeEntries">{% translate "Ready" context "timesheets" %} ({{ status_counts.ready|floatformat:"g" }})</span>
        </label>
        <label><input type="radio" name="status" value="approved" {% if status == "approved" %}checked{% endif %}>{% translate "Approved" context "timesheets" %}</label>
      </div>
    {% endwith %}
    {{ form.search.as_field_group }}
  </form>

  <div id="results" class="stack" data-live="timeEntries users">
    {% if last_week_unapproved_count %}
      <p class="notice tone-warning screen-only">
        {% icon "calendar-week" %}
        <span>
          {% blocktranslate count count=last_week_unapproved_count %}{{ count }} timesheet from last week is not approved.{% plural %}{{ count }} timesheets from last week are not approved.{% endblocktranslate %}
          <a href="?week={{ previous_week_start.isoformat }}">{% translate "Open last week" %}</a>
        </span>
      </p>
    {% endif %}
    {% if form.cleaned_data.project and timesheets %}
      <p class="notice tone-primary">{% icon "circle-info" %}{% translate "These are the people on this project. Their hours and approvals cover every project, because overtime does." %}</p>
    {% endif %}
    {% if page.has_other_pages and status_counts.ready %}
      <p class="notice tone-primary screen-only">
        {% icon "circle-check" %}
        {% blocktranslate count count=status_counts.ready %}{{ count }} timesheet has no flags and is ready.{% plural %}{{ count }} timesheets have no flags and are ready.{% endblocktranslate %}
        <button class="link-button" hx-post="{% url 'timesheets:approve_all' %}{% querystring week=week_start.isoformat %}" hx-confirm="{% translate 'Approve every ready timesheet of this week, on all pages?' %}">{% translate "Approve all ready" %}</button>
      </p>
    {% endif %}
    {% if timesheets %}
      {% include "timesheets/parts/grid.html" %}
      {% pagination page %}
    {% else %}
      <div class="card">{% empty_state "calendar-week" _("No timesheets match") _("Try another week, project, status or name.") %}</div>
    {% endif %}
  </div>
{% endblock %}
