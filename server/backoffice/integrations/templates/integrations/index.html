{% extends "office/base.html" %}

{% block head %}
  <link rel="stylesheet" href="{% static 'integrations/integrations.css' %}">
  <script src="{% static 'integrations/copySecret.js' %}" type="module"></script>
{% endblock %}

{% block title %}{% translate "Integrations" %}{% endblock %}
{% block subtitle %}{% translate "Approved time and tickets, as files for the systems you already use" %}{% endblock %}

{% block content %}
  <div class="integration-cards">
    {% for card in cards %}{% include "integrations/parts/card.html" with integration=card.integration %}{% endfor %}
  </div>

  <div class="section-header"><h2>{% translate "Export history" %}</h2></div>
  {% include "integrations/parts/history.html" %}
{% endblock %}
