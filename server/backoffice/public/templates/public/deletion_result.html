{% extends "public/layout.html" %}

{% block title %}{% if was_deleted %}{% translate "Your account was deleted" %}{% else %}{% translate "No account to delete" %}{% endif %}{% endblock %}

{% block content %}
  {% if was_deleted %}
    <p class="notice tone-success">{% icon "circle-check" %}{% translate "Your sign-in, contact details and face data are gone. Your employer keeps your time records, as the law requires." %}</p>
  {% else %}
    <p class="muted">{% blocktranslate %}No account on this server uses {{ email }}.{% endblocktranslate %}</p>
    <a class="button" href="{% url 'public:account_deletion' %}?language={{ language }}">{% translate "Try another email" %}</a>
  {% endif %}
{% endblock %}
