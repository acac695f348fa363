<li class="row">
  <span class="row-text muted">{{ description }}</span>
  <button id="{{ action }}" class="button small {{ tone }}" hx-post="{% url 'people:action' person.id action %}" {% if question %}hx-confirm="{{ question }}"{% endif %}>{{ label }}</button>
</li>
