{% extends "review/apply_dialog.html" %}

{% block title %}{% translate "Dismiss this record?" %}{% endblock %}

{% block content %}
  {% if is_punch %}<p>{% translate "This punch will not count. If the time was worked, add it by hand." %}</p>{% endif %}
  {{ form }}
{% endblock %}

{% block submit_class %}danger{% endblock %}
{% block submit_label %}{% translate "Dismiss" %}{% endblock %}
