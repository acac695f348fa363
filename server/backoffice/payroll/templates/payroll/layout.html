{% extends "office/base.html" %}

{% block head %}<link rel="stylesheet" href="{% static 'integrations/integrations.css' %}">{% endblock %}
{% block title %}{% translate "Payroll" %}{% endblock %}
{% block subtitle %}{% translate "Each approved hour is exported once" %} · {{ request.user.company.time_zone|zone_name }}{% endblock %}

{% block actions %}
  {% with section=request.resolver_match.url_name %}
    <nav id="payroll-sections" class="segmented" aria-label="{% translate 'Payroll' %}" data-live="exports">
      <a href="{% url 'payroll:index' %}" {% if section == "index" %}aria-current="true"{% endif %}>{% translate "Next export" %}</a>
      <a href="{% url 'payroll:files' %}" {% if section == "files" %}aria-current="true"{% endif %}>{% translate "Files" %}</a>
      <a href="{% url 'payroll:manual_adjustments' %}" {% if section == "manual_adjustments" %}aria-current="true"{% endif %}>{% translate "Enter by hand" %}{% if unentered_count %} ({{ unentered_count|floatformat:"g" }}){% endif %}</a>
    </nav>
  {% endwith %}
{% endblock %}
