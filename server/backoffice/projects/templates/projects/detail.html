{% extends "office/base.html" %}
{% load projects %}

{% block title %}{{ project.name }}{% endblock %}
{% block head %}<link rel="stylesheet" href="{% static 'projects/projects.css' %}">{% endblock %}
{% block breadcrumb %}<a href="{% url 'projects:index' %}">{% icon "chevron-left" %}{% translate "Projects" %}</a>{% endblock %}
{% block subtitle %}{{ project.code }}{% if project.customer_name %} · {{ project.customer_name }}{% endif %}{% endblock %}

{% block actions %}
  {% if project.closed_at %}
    <button id="change-status" class="button primary" hx-post="{% url 'projects:reopen' project.id %}">{% icon "rotate-left" %}{% translate "Reopen project" %}</button>
  {% else %}
    <button id="change-status" class="button" hx-post="{% url 'projects:close' project.id %}" hx-confirm="{% translate 'Close this project? Nobody can clock in to it until you reopen it. Its records are kept.' %}">{% icon "box-archive" %}{% translate "Close project" %}</button>
  {% endif %}
{% endblock %}

{% block content %}
  {% if project.closed_at %}
    <p class="notice tone-warning">{% icon "box-archive" %}{% blocktranslate with date=project.closed_at|full_date %}Closed on {{ date }}. The crew no longer sees it in the app.{% endblocktranslate %}</p>
  {% endif %}
  <div class="columns">
    <div class="stack">
      {% include "projects/section_header.html" with heading=_("Site") route="projects:site" action=_("Edit details") %}
      <dl class="card details">
        <dt>{% translate "Job number" %}</dt><dd>{{ project.code }}</dd>
        <dt>{% translate "Radius" %}</dt><dd>{{ project.radius_m|floatformat:"g" }} m</dd>
        <dt>{% translate "Pin" %}</dt>
        <dd class="row-text">{{ project.site_lat|floatformat:5 }}, {{ project.site_lng|floatformat:5 }}<small>{% translate "Move it in the app, under More, then Projects." %}</small></dd>
      </dl>

      {% include "projects/section_header.html" with heading=_("Schedule") route="projects:schedule" action=_("Edit schedule") %}
      <dl class="card details">
        <dt>{% translate "Shift start" %}</dt><dd>{{ project.shift_start|clock_time }} · {{ project.time_zone|zone_name }}</dd>
        <dt>{% translate "Workdays" %}</dt><dd>{{ project.workdays|workdays|default:"–" }}</dd>
      </dl>

      {% include "projects/section_header.html" with heading=_("No-work dates") route="projects:add_dates" action=_("Add dates") %}
      <div class="card stack">
        {% if upcoming_dates %}{% include "projects/date_chips.html" with dates=upcoming_dates %}{% endif %}
        <p class="muted">{% translate "Add holidays and rain days, so that nobody is marked late." %}</p>
        {% if past_dates %}
          <details class="past-dates">
            <summary>{% translate "Past dates" %}</summary>
            {% include "projects/date_chips.html" with dates=past_dates %}
          </details>
        {% endif %}
      </div>

      {% include "projects/section_header.html" with heading=_("T&M billing") route="projects:billing" action=_("Edit billing") %}
      <dl class="card details">
        <dt>{% translate "Customer" %}</dt><dd>{{ project.customer_name|default:"–" }}</dd>
        <dt>{% translate "Customer email" %}</dt><dd>{{ project.customer_email|default:"–" }}</dd>
        <dt>{% translate "Labor markup" %}</dt><dd>{{ project.labor_markup_percent|floatformat:"-2" }}%</dd>
        <dt>{% translate "Material markup" %}</dt><dd>{{ project.material_markup_percent|floatformat:"-2" }}%</dd>
        <dt>{% translate "Equipment markup" %}</dt><dd>{{ project.equipment_markup_percent|floatformat:"-2" }}%</dd>
      </dl>
    </div>
    {% include "projects/crew.html" %}
  </div>
{% endblock %}
