{% extends "office/base.html" %}

{% block title %}{% translate "Office codes" %}{% endblock %}
{% block breadcrumb %}{% include "people/breadcrumb.html" %}{% endblock %}
{% block subtitle %}{% translate "Print a slip for each person. They need no email to use it." %}{% endblock %}

{% block content %}
  <div class="columns">
    <form class="card stack" method="post" novalidate>
      {% csrf_token %}
      {{ form }}
      <p class="muted">{% translate "A code works once, for 72 hours. It replaces any code that the person already has." %}</p>
      <div class="cluster"><button class="button primary">{% translate "Create codes" %}</button></div>
    </form>
  </div>
{% endblock %}
