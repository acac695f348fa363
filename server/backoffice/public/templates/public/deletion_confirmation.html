{% extends "public/layout.html" %}

{% block title %}{% translate "Delete your account" %}{% endblock %}

{% block content %}
  <p class="muted">{% blocktranslate %}To prove that it is you, enter the code that we sent to {{ email }}.{% endblocktranslate %}</p>
  <p class="notice tone-warning">{% icon "triangle-exclamation" %}{% translate "If you still have the app, open it and let it sync first. Hours and photos that have not synced will be lost." %}</p>
  <form class="stack" method="post" novalidate>
    {% csrf_token %}
    {{ form }}
    <button class="button danger large">{% translate "Delete permanently" %}</button>
  </form>
  <p class="centered"><a href="{% url 'public:account_deletion' %}?language={{ language }}">{% translate "Change the email or get a new code" %}</a></p>
{% endblock %}
