{% extends "imports/page.html" %}

{% block title %}{% translate "Import cost codes" %}{% endblock %}
{% block breadcrumb %}<a href="{% url 'rates:cost_codes' %}">{% icon "chevron-left" %}{% translate "Cost codes" %}</a>{% endblock %}

{% block instructions %}
  <p>{% translate "Columns for Code and Name. Optional: Active, with Yes or No." %}</p>
  <p class="muted">{% translate "Codes already on your list are updated. Codes that are not in the file are kept." %}</p>
{% endblock %}
