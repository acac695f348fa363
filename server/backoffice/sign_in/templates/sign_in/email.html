{% extends "sign_in/layout.html" %}

{% block title %}{% translate "Sign in" %}{% endblock %}
{% block introduction %}{% translate "For project managers and admins. We will email you a code." %}{% endblock %}
{% block submit_label %}{% translate "Send code" %}{% endblock %}
{% block alternative %}
  <a href="{% url 'sign_in:office_code' %}{% querystring %}">{% translate "I have an office code" %}</a>
{% endblock %}
