<span class="person">
  <span class="avatar" aria-hidden="true">{{ person|initials }}</span>
  <span class="row-text">
    {% if url %}<a class="row-title" href="{{ url }}">{{ person.full_name }}</a>{% else %}<span class="row-title">{{ person.full_name }}</span>{% endif %}
    {% if detail %}<small>{{ detail }}</small>{% endif %}
  </span>
</span>
