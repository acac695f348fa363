{% extends "office/base.html" %}

{% block head %}
  <link rel="stylesheet" href="{% static 'analytics/analytics.css' %}">
  <link rel="stylesheet" href="{% static 'photos/photos.css' %}">
  <link rel="stylesheet" href="{% static 'today/today.css' %}">
{% endblock %}

{% block title %}{% translate "Today" %}{% endblock %}
{% block subtitle %}
  <span id="date" data-live="company">{{ request.user.company.get_today|long_date|capfirst }} · {{ request.user.company.time_zone|zone_name }}</span>
{% endblock %}
{% block actions %}{% include "office/parts/live_status.html" %}{% endblock %}

{% block content %}
  <div id="summary" class="stack" data-live="alerts company projects tickets timeEntries users">
    {% if done_step_count < setup_steps|length %}{% include "today/parts/setup_checklist.html" %}{% endif %}
    {% include "today/parts/stat_tiles.html" %}
  </div>

  <div class="columns with-aside">
    <div class="stack">
      {% include "today/parts/action_items.html" %}
      <section id="photos" data-live="photos" aria-labelledby="photos-title">
        <div class="section-header">
          <h2 id="photos-title">{% translate "Latest photos" %}</h2>
          <a href="{% url 'photos:index' %}">{% translate "All photos" %}</a>
        </div>
        {% if photos %}
          {% include "photos/parts/photo_grid.html" %}
        {% else %}
          <div class="card">{% empty_state "camera" _("No photos yet") _("Photos from the app show up here as they are taken.") %}</div>
        {% endif %}
      </section>
    </div>

    <div class="stack">
      {% include "today/parts/attendance.html" %}
      <section>
        <div class="section-header"><h2>{% translate "Hours by week" %}</h2></div>
        <div class="card chart-card" hx-get="{% url 'today:week_chart' %}" hx-trigger="load, every 10m">
          <div class="chart-skeleton"></div>
          <div class="empty-state chart-error">
            {% icon_tile "triangle-exclamation" "danger" %}
            <p class="empty-state-title">{% translate "The chart did not load" %}</p>
            <button class="button" hx-get="{% url 'today:week_chart' %}" hx-target=".chart-card" hx-indicator=".chart-card">{% translate "Try again" %}</button>
          </div>
        </div>
      </section>
    </div>
  </div>
{% endblock %}
