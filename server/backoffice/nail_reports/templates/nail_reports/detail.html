{% extends "office/base.html" %}

{% block title %}{% include "nail_reports/parts/report_title.html" %}{% endblock %}
{% block subtitle %}{{ report.project.name }}{% if report.location %} · {{ report.location }}{% endif %}{% endblock %}
{% block head %}<link rel="stylesheet" href="{% static 'photos/photos.css' %}">{% endblock %}
{% block breadcrumb %}<a href="{% url 'nail_reports:index' %}">{% icon "chevron-left" %}{% translate "Nail reports" %}</a>{% endblock %}

{% block actions %}
  {% if report.submitted_at %}<a class="button" href="{% url 'nail_reports:pdf' report.id %}">{% icon "download" %}{% translate "Download PDF" %}</a>{% endif %}
{% endblock %}

{% block content %}
  <div id="report" class="columns with-aside" data-live="nailReports photos">
    <div class="stack">
      {% for item in report.items.all %}
        {% include "nail_reports/parts/item.html" %}
      {% empty %}
        <div class="card">{% empty_state "hammer" _("This draft has no items yet") %}</div>
      {% endfor %}
    </div>
    <dl class="card details">
      <dt>{% translate "Result" %}</dt>
      <dd>{% include "nail_reports/parts/result_chip.html" %}</dd>
      <dt>{% translate "Location" %}</dt>
      <dd>{{ report.location|default:"–" }}</dd>
      <dt>{% translate "Checked by" %}</dt>
      <dd>{{ report.author.full_name }}</dd>
      <dt>{% translate "Date and time" %}</dt>
      <dd>{{ report.submitted_at|default:report.updated_at|date_time }}</dd>
      {% if report.notes %}<dt>{% translate "Notes" %}</dt><dd class="multiline">{{ report.notes }}</dd>{% endif %}
    </dl>
  </div>
{% endblock %}
