<nav class="navigation" aria-label="{% translate 'Main' context 'navigation' %}">
  {% for label, items in groups %}
    {% if label %}<p class="navigation-label"><span>{{ label }}</span></p>{% endif %}
    {% for item in items %}
      {% url item.namespace|add:":index" as item_url %}
      <a href="{{ item_url }}" title="{{ item.label }}" {% if item.namespace == resolver_match.namespace %}aria-current="page"{% endif %}>{% icon item.icon %}<span>{{ item.label }}</span></a>
    {% endfor %}
  {% endfor %}
</nav>
