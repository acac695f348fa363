{% extends "office/dialog.html" %}

{% block title %}{% blocktranslate with name=correction_request.user.full_name %}Answer {{ name }}{% endblocktranslate %}{% endblock %}
{% block subtitle %}{% translate "An answer closes the request. It does not change the hours." %}{% endblock %}

{% block content %}
  <blockquote class="quotation">{{ correction_request.message }}</blockquote>
  {{ form }}
{% endblock %}

{% block submit_label %}{% translate "Send answer" %}{% endblock %}
