{% extends "office/dialog.html" %}

{% block title %}{% translate "Accept this record?" %}{% endblock %}
{% block subtitle %}{{ item.worker.full_name }} · {{ type_label }} · {{ item.occurred_at|date_time }}{% endblock %}

{% block content %}
  {% if is_punch %}<p>{% translate "The other refused punches of the same shift are accepted with it." %}</p>{% endif %}
  {{ form }}
{% endblock %}

{% block submit_label %}{% translate "Accept" %}{% endblock %}
