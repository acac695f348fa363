{% extends "timesheets/layout.html" %}

{% block head %}{{ block.super }}<link rel="stylesheet" href="{% static 'review/review.css' %}">{% endblock %}

{% block title %}{% translate "Review" context "page" %}{% endblock %}
{% block actions %}{% include "office/parts/live_status.html" %}{% endblock %}

{% block content %}
  <div class="cluster toolbar">
    <nav id="review-tabs" class="segmented" aria-label="{% translate 'Review' context 'page' %}" data-live="timeEntries">
      {% with current=request.resolver_match.url_name %}
        <a href="{% url 'review:index' %}" {% if current == "index" %}aria-current="true"{% endif %}>{% translate "Flagged entries" %} ({{ counts.flagged_entry_count }})</a>
        <a href="{% url 'review:rejections' %}" {% if current == "rejections" %}aria-current="true"{% endif %}>{% translate "Not accepted" context "review list" %} ({{ counts.rejected_item_count }})</a>
        <a href="{% url 'review:requests' %}" {% if current == "requests" %}aria-current="true"{% endif %}>{% translate "Reported problems" %} ({{ counts.correction_request_count }})</a>
      {% endwith %}
    </nav>
    <form class="filters" {% filter_attributes %}>{{ form }}</form>
  </div>
  <div id="results" class="stack" data-live="timeEntries">
    {% if page %}
      {% block results %}{% endblock %}
      {% pagination page %}
    {% elif form.has_changed %}
      <div class="card">{% empty_state "filter" _("Nothing matches these filters") url=request.path action=_("Clear filters") %}</div>
    {% else %}
      <div class="card">{% block empty_state %}{% endblock %}</div>
    {% endif %}
  </div>
{% endblock %}
