{% extends "office/base.html" %}

{% block breadcrumb %}
  <a href="{% url 'analytics:index' %}?project={{ period.project.id }}&amp;days={{ period.day_count }}">{% icon "chevron-left" %}{% translate "Analytics" %}</a>
{% endblock %}

{% block subtitle %}
  {% with dates=dates|default:period %}{{ period.project.name }} · {{ dates.start_date|month_day }} – {{ dates.end_date|month_day }}{% endwith %}
{% endblock %}
