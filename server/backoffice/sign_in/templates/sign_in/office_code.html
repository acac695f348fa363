{% extends "sign_in/layout.html" %}

{% block title %}{% translate "Enter your office code" %}{% endblock %}
{% block introduction %}{% translate "An admin of your company can give you a 10-character code." %}{% endblock %}
{% block alternative %}
  <a href="{% url 'sign_in:email' %}{% querystring %}">{% translate "Sign in with email" %}</a>
{% endblock %}
