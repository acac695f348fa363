{% extends "office/public.html" %}

{% block title %}{{ title }}{% endblock %}

{% block content %}
  <p class="muted">{{ message }}</p>
  <a class="button primary large" href="{% url 'today:index' %}">{% translate "Go to Today" %}</a>
{% endblock %}
