{% extends "office/base.html" %}

{% block title %}{{ title }}{% endblock %}

{% block content %}
  {% url "today:index" as today_url %}
  <div class="card">{% empty_state icon message url=today_url action=_("Go to Today") %}</div>
{% endblock %}
