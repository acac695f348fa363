{% load people %}
<section class="stack">
  {% blocktranslate with count=crew_count|floatformat:"g" asvar crew_heading %}Crew ({{ count }}){% endblocktranslate %}
  {% include "projects/section_header.html" with heading=crew_heading route="projects:add_crew" action=_("Add to crew") %}
  {% if crew_count > page.paginator.per_page or form.has_changed %}<form class="filters" {% filter_attributes %}>{{ form }}</form>{% endif %}
  <div id="results" class="stack">
    {% if page %}
      <ul class="card rows">
        {% for person in page %}
          {% url "people:detail" person.id as person_url %}
          <li class="row">
            <span id="name-{{ person.id }}" class="row-text">{% person person person_url %}</span>
            {% if person.role != "worker" %}{% chip person|role_label %}{% endif %}
            <button id="remove-{{ person.id }}" class="link-button" hx-post="{% url 'projects:remove_crew' project.id person.id %}"
                    hx-confirm="{% blocktranslate with name=person.full_name %}Remove {{ name }} from the crew? They can no longer clock in here.{% endblocktranslate %}"
                    aria-labelledby="remove-{{ person.id }} name-{{ person.id }}">{% translate "Remove" %}</button>
          </li>
        {% endfor %}
      </ul>
    {% elif crew_count %}
      <div class="card">{% empty_state "magnifying-glass" _("Nobody matches") _("Try another name, or add the person to the crew.") %}</div>
    {% else %}
      <div class="card">{% empty_state "users" _("No crew yet") _("Only people on the crew can clock in here.") %}</div>
    {% endif %}
    {% pagination page %}
  </div>
</section>
