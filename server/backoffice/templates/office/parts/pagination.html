{% if page.has_other_pages %}
  <nav class="pagination" aria-label="{% translate 'Pages' %}">
    <span class="muted">{% blocktranslate with first=page.start_index|floatformat:"g" last=page.end_index|floatformat:"g" total=page.paginator.count|floatformat:"g" %}{{ first }}–{{ last }} of {{ total }}{% endblocktranslate %}</span>
    {% if page.has_previous %}<a class="button small" rel="prev" href="{% querystring query page=page.previous_page_number %}">{% icon "chevron-left" %}{% translate "Previous" %}</a>{% endif %}
    {% if page.has_next %}<a class="button small" rel="next" href="{% querystring query page=page.next_page_number %}">{% translate "Next" %}{% icon "chevron-right" %}</a>{% endif %}
  </nav>
{% endif %}
