{% extends "office/dialog.html" %}

{% block title %}{% translate "Void this entry?" %}{% endblock %}
{% block subtitle %}{% blocktranslate with name=entry.user.full_name %}{{ name }} will not be paid for it. The punches and history are kept.{% endblocktranslate %}{% endblock %}

{% block content %}
  {% include "office/forms/errors.html" %}
  {% include "timesheets/parts/version.html" %}
  {% if not form.has_version_conflict %}{% include "timesheets/parts/entry_values.html" %}{% endif %}
  {{ form.edit_reason.as_field_group }}
{% endblock %}

{% block submit_class %}danger{% endblock %}
{% block submit_label %}{% translate "Void entry" %}{% endblock %}
