{% extends "public/layout.html" %}

{% block title %}{% translate "Delete your account" %}{% endblock %}

{% block content %}
  {% include "public/language_link.html" %}
  <section class="prose">
    <h2>{% translate "What is deleted" %}</h2>
    <p>{% translate "Your sign-in on every phone, your email and phone number, and your face data, at once." %}</p>
  </section>
  <section class="prose">
    <h2>{% translate "What is kept" %}</h2>
    <p>{% translate "Your name, employee number, pay rates and time records, which your employer must keep for payroll. Your photos, reports and tickets stay with their projects." %}</p>
  </section>
  <form class="stack" method="post" novalidate>
    {% csrf_token %}
    {{ form }}
    <button class="button primary large">{% translate "Email me a code" %}</button>
  </form>
  <small>{% translate "No email on your account? Delete it in the app: open More, then your profile." %}</small>
{% endblock %}
