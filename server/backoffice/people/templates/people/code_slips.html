{% extends "office/base.html" %}
{% load people %}

{% block head %}<link rel="stylesheet" href="{% static 'people/code_slips.css' %}">{% endblock %}
{% block title %}{% translate "Office codes" %}{% endblock %}
{% block breadcrumb %}{% include "people/breadcrumb.html" %}{% endblock %}
{% block actions %}<button class="button primary" type="button" data-print>{% icon "print" %}{% translate "Print" %}</button>{% endblock %}

{% block content %}
  <p class="notice tone-warning screen-only">{% icon "key" %}{% translate "Print now: codes are shown only once. Anyone who holds a slip can sign in as that person." %}</p>
  <ul class="rows code-slips">
    {% for person, code, expires_at in issued_codes %}
      {% language person.language %}
        <li class="card code-slip" lang="{{ person.language }}">
          {% capture as number_label %}{% if person.employee_number %}{% blocktranslate with number=person.employee_number %}No. {{ number }}{% endblocktranslate %}{% endif %}{% endcapture %}
          {% person person detail=number_label %}
          <strong>{{ code|office_code }}</strong>
          <p>{% translate "Open the Hourbeam app, tap “I have a code from my office” and type this code." %}</p>
          <small>{% blocktranslate with expiry=expires_at|date_time %}Works once, until {{ expiry }}{% endblocktranslate %}</small>
        </li>
      {% endlanguage %}
    {% endfor %}
  </ul>
{% endblock %}
