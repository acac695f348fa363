{% extends "office/base.html" %}

{% block title %}{% translate "Daily logs" %}{% endblock %}
{% block head %}<link rel="stylesheet" href="{% static 'photos/photos.css' %}">{% endblock %}

{% block subtitle %}
  <span class="screen-only">{% translate "A project's day, put together from its punches, photos, reports and tickets." %}</span>
  <span class="print-only">{{ log.period.company.name }}</span>
{% endblock %}

{% block actions %}
  {% if crew_page.has_other_pages %}
    <a id="print-log" class="button" data-live="timeEntries" href="{% querystring print=1 page=None %}">{% icon "print" %}{% translate "Print" %}</a>
  {% elif log %}
    <button id="print-log" class="button" data-live="timeEntries" data-print{% if should_print %}="on-load"{% endif %}>{% icon "print" %}{% translate "Print" %}</button>
  {% endif %}
{% endblock %}

{% block content %}
  {% if log %}
    <form class="filters" {% filter_attributes %} hx-select-oob="#print-log">{{ filter_form }}</form>
    <div id="results" class="stack" data-live="timeEntries photos nailReports tickets">
      <div class="section-header">
        <h2>{{ project.name }} · {{ day|date:"l"|capfirst }}, {{ day|full_date }}</h2>
        <div class="cluster">
          <a class="button small" rel="prev" href="{% querystring date=previous_day.isoformat page=None print=None %}">{% icon "chevron-left" %}{% translate "Previous day" %}</a>
          {% if next_day %}<a class="button small" rel="next" href="{% querystring date=next_day.isoformat page=None print=None %}">{% translate "Next day" %}{% icon "chevron-right" %}</a>
          {% else %}<button class="button small" disabled>{% translate "Next day" %}{% icon "chevron-right" %}</button>{% endif %}
        </div>
      </div>
      {% if log.is_empty %}
        <div class="card">{% empty_state "book" _("Nothing was recorded on this day") _("Choose another day or project.") %}</div>
      {% else %}
        <div class="stat-tiles">
          {% stat_tile log.crew|length|floatformat:"g" _("People on site") %}
          {% stat_tile log.totals.worked_minutes|duration _("In finished shifts") %}
          {% stat_tile log.photo_count _("Photos") %}
        </div>
        {% if log.crew %}{% include "daily_logs/parts/crew.html" %}{% endif %}
        {% if log.cost_codes %}{% include "daily_logs/parts/cost_codes.html" %}{% endif %}
        {% include "daily_logs/parts/field_records.html" %}
      {% endif %}
    </div>
  {% else %}
    {% include "analytics/parts/no_projects.html" %}
  {% endif %}
{% endblock %}
