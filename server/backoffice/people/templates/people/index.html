{% extends "office/base.html" %}
{% load people %}

{% block title %}{% translate "People" %}{% endblock %}
{% block subtitle %}{% blocktranslate with total=active_count|floatformat:"g" count count=active_count %}{{ total }} active person{% plural %}{{ total }} active people{% endblocktranslate %}{% endblock %}

{% block actions %}
  {% if is_admin %}
    <a class="button" href="{% url 'people:office_codes' %}">{% icon "print" %}{% translate "Office codes" %}</a>
    <a class="button" href="{% url 'people:import' %}">{% icon "file-import" %}{% translate "Import" %}</a>
    {% url "people:invite" as invite_url %}
    <button class="button primary" {% dialog_attributes invite_url %}>{% icon "plus" %}{% translate "Invite person" %}</button>
  {% endif %}
{% endblock %}

{% block content %}
  {% if is_admin and duplicate_face_count %}
    <p class="notice tone-warning">
      {% icon "flag" %}
      <a href="?status=duplicate_face">{% blocktranslate count count=duplicate_face_count %}{{ count }} face looks like a colleague's{% plural %}{{ count }} faces look like a colleague's{% endblocktranslate %}</a>
    </p>
  {% endif %}
  <form class="filters" {% filter_attributes %}>{{ form }}</form>
  <div id="results" class="stack">
    <div class="card table-card">
      {% if rows %}
        <table>
          <thead>
            <tr>
              <th>{% translate "Person" %}</th>
              <th>{% translate "Role" %}</th>
              <th>{% translate "Projects" %}</th>
              {% if is_admin %}<th>{% translate "Pay rate" %}</th>{% endif %}
              <th>{% translate "Status" %}</th>
            </tr>
          </thead>
          <tbody>
            {% for person, face_status, hourly_rate_cents in rows %}
              {% url "people:detail" person.id as person_url %}
              <tr>
                <th scope="row">{% person person person_url %}</th>
                <td>
                  <span class="row-text">
                    {{ person|role_label }}
                    {% if person.employee_number %}<small>{% blocktranslate with number=person.employee_number %}No. {{ number }}{% endblocktranslate %}</small>{% endif %}
                  </span>
                </td>
                <td>
                  {% if person.active_projects|length > 1 %}
                    {% blocktranslate with count=person.active_projects|length %}{{ count }} projects{% endblocktranslate %}
                  {% else %}
                    {{ person.active_projects.0.name|default:"–" }}
                  {% endif %}
                </td>
                {% if is_admin %}<td>{% if hourly_rate_cents %}{{ hourly_rate_cents|money }}{% else %}–{% endif %}</td>{% endif %}
                <td>
                  {% if person.account_deleted_at %}{% chip _("Account deleted") %}
                  {% elif person.deactivated_at %}{% chip _("Account deactivated") %}
                  {% elif not person.last_login and face_status == "not_enrolled" %}{% chip _("Not signed in yet") "primary" %}
                  {% else %}{% include "people/face_chip.html" %}{% endif %}
                </td>
              </tr>
            {% endfor %}
          </tbody>
        </table>
      {% else %}
        {% empty_state "magnifying-glass" _("Nobody matches") _("Try another name, or change the filters.") request.path _("Clear filters") %}
      {% endif %}
    </div>
    {% pagination page %}
    {% if is_admin and active_count == 1 and not form.has_changed %}
      {% url "people:import" as import_url %}
      <div class="card">{% empty_state "users" _("Add your crew") _("Invite people one at a time, or import your employee list from a spreadsheet.") import_url _("Import people") %}</div>
    {% endif %}
  </div>
{% endblock %}
