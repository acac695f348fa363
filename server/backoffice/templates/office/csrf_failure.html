{% extends "office/public.html" %}

{% block title %}{% translate "This page has expired" %}{% endblock %}

{% block content %}
  <p class="muted">{% translate "Nothing was saved. If this happens again, check that your browser allows cookies for this site." %}</p>
  <a class="button primary large" href="{{ form_url }}">{% translate "Try again" %}</a>
{% endblock %}
