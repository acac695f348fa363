{% extends "office/base.html" %}

{% block title %}{% translate "Nail reports" %}{% endblock %}
{% block subtitle %}{% translate "Fastener checks from the field, and what is left to correct." %}{% endblock %}
{% block actions %}{% include "office/parts/live_status.html" %}{% endblock %}

{% block content %}
  <div class="cluster">
    <nav class="segmented" aria-label="{% translate 'Nail reports' %}">
      <a href="{% url 'nail_reports:index' %}" {% if request.resolver_match.url_name == "index" %}aria-current="page"{% endif %}>{% translate "Reports" %}</a>
      <a href="{% url 'nail_reports:issues' %}" {% if request.resolver_match.url_name == "issues" %}aria-current="page"{% endif %}>{% translate "Issues" %}</a>
    </nav>
    <form class="filters" {% filter_attributes %}>{{ filter_form }}</form>
  </div>
  <div id="results" class="stack" data-live="nailReports">
    {% block results %}{% endblock %}
    {% pagination page %}
  </div>
{% endblock %}
