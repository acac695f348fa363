{% extends "office/public.html" %}

{% block head %}<link rel="stylesheet" href="{% static 'public/public.css' %}">{% endblock %}
