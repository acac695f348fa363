{% extends "office/base.html" %}

{% block head %}<link rel="stylesheet" href="{% static 'alerts/alerts.css' %}">{% endblock %}

{% block title %}{% translate "Alerts" %}{% endblock %}

{% block content %}
  <div class="cluster toolbar">
    <nav class="segmented" aria-label="{% translate 'Alerts' %}">
      <a href="{% url 'alerts:index' %}" {% if request.resolver_match.url_name == "index" %}aria-current="true"{% endif %}>{% translate "Feed" %}</a>
      <a href="{% url 'alerts:rules' %}" {% if request.resolver_match.url_name == "rules" %}aria-current="true"{% endif %}>{% translate "Rules" %}</a>
    </nav>
    {% block filters %}{% endblock %}
  </div>
  {% block results %}{% endblock %}
{% endblock %}
