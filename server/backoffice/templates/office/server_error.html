{% extends "office/public.html" %}

{% block title %}{% translate "That did not work" %}{% endblock %}

{% block content %}
  <p class="muted">{% translate "Hourbeam had a problem. Try again in a minute." %}</p>
  <a class="button primary large" href="{% url 'today:index' %}">{% translate "Go to Today" %}</a>
{% endblock %}
