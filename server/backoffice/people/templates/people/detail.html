{% extends "office/base.html" %}
{% load people %}

{% block title %}{{ person.full_name|default:person.email }}{% endblock %}
{% block breadcrumb %}{% include "people/breadcrumb.html" %}{% endblock %}
{% block subtitle %}{{ person|role_label }}{% if person.trade %} · {{ person.trade }}{% endif %}{% endblock %}

{% block actions %}
  {% if can_edit %}
    {% if not person.deactivated_at %}
      <form method="post" action="{% url 'people:office_code' person.id %}">
        {% csrf_token %}
        <button class="button">{% icon "print" %}{% translate "Get an office code" %}</button>
      </form>
    {% endif %}
    {% url "people:edit" person.id as edit_url %}
    <button id="edit-person" class="button primary" {% dialog_attributes edit_url %}>{% icon "pen" %}{% translate "Edit details" %}</button>
  {% endif %}
{% endblock %}

{% block content %}
  {% if person.account_deleted_at %}
    <p class="notice tone-warning">{% icon "user-slash" %}{% blocktranslate with date=person.account_deleted_at|full_date %}Account deleted on {{ date }}. The name and time records are kept for payroll.{% endblocktranslate %}</p>
  {% elif person.deactivated_at %}
    <p class="notice tone-warning">{% icon "user-slash" %}{% blocktranslate with date=person.deactivated_at|full_date %}Deactivated on {{ date }}. Time records are kept for payroll.{% endblocktranslate %}</p>
  {% endif %}
  <div class="columns">
    <div class="stack">
      <section>
        <div class="section-header">
          <h2>{% translate "Details" %}</h2>
          <a class="link-button" href="{% time_card_url person.id today %}">{% translate "Time card" %}</a>
        </div>
        <dl class="card details">
          <dt>{% translate "Employee number" %}</dt><dd>{{ person.employee_number|default:"–" }}</dd>
          <dt>{% translate "Email" %}</dt><dd>{{ person.email|default:"–" }}</dd>
          <dt>{% translate "Phone" %}</dt><dd>{{ person.phone|default:"–" }}</dd>
          <dt>{% translate "Language" %}</dt><dd>{{ person.get_language_display }}</dd>
          <dt>{% translate "Last sign-in" %}</dt><dd>{% if person.last_login %}{{ person.last_login|date_time }}{% else %}{% translate "Never" %}{% endif %}</dd>
          {% capture as last_sync %}{% if person.last_sync_at %}{{ person.last_sync_at|date_time }}{% else %}{% translate "Never" %}{% endif %}{% endcapture %}
          <dt>{% translate "Last sync" %}</dt><dd>{{ last_sync }}</dd>
        </dl>
      </section>
      {% include "people/projects_card.html" %}
      {% if is_admin %}{% include "people/pay_card.html" %}{% endif %}
    </div>
    <div class="stack">
      {% include "people/face_card.html" %}
      {% if can_edit %}{% include "people/access_card.html" %}{% endif %}
    </div>
  </div>
{% endblock %}
