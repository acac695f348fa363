{% extends "sign_in/layout.html" %}

{% block title %}{% translate "Check your email" %}{% endblock %}
{% block introduction %}{% blocktranslate %}We sent a code to {{ email }}.{% endblocktranslate %}{% endblock %}
{% block alternative %}
  <a href="{% url 'sign_in:email' %}{% querystring %}">{% translate "Change the email or get a new code" %}</a>
{% endblock %}
