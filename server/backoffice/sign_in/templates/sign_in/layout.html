{% extends "office/public.html" %}

{% block content %}
  <p class="muted">{% block introduction %}{% endblock %}</p>
  <form class="stack" method="post" novalidate>
    {% csrf_token %}
    {{ form }}
    <button class="button primary large">{% block submit_label %}{% translate "Sign in" %}{% endblock %}</button>
  </form>
  <p class="centered">{% block alternative %}{% endblock %}</p>
{% endblock %}
