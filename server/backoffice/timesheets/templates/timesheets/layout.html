{% extends "office/base.html" %}

{% block head %}<link rel="stylesheet" href="{% static 'timesheets/timesheets.css' %}">{% endblock %}
