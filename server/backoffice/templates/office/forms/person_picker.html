<person-picker data-url="{% url 'search_people' %}" {% if is_multiple %}data-multiple{% endif %}>
  <span class="picker-tokens">{% for person in people %}{% include "office/forms/person_token.html" %}{% endfor %}</span>
  <input type="text" role="combobox" autocomplete="off" aria-autocomplete="list" aria-expanded="false" aria-controls="{{ widget.attrs.id }}_options"
         {% include "django/forms/widgets/attrs.html" %} {% if not widget.attrs.placeholder %}placeholder="{% translate 'Search people' %}"{% endif %}>
  <div id="{{ widget.attrs.id }}_options" class="picker-options" role="listbox" aria-label="{% translate 'Matches' %}" tabindex="-1" popover="manual" hx-sync="this:replace"></div>
  <template>{% include "office/forms/person_token.html" with person=None %}</template>
</person-picker>
