<span class="chip tone-primary picker-token">
  <input type="hidden" name="{{ widget.name }}" value="{{ person.id }}">
  <button type="button"><span class="visually-hidden">{% translate "Remove" %}</span> <span data-name>{{ person.full_name }}</span>{% icon "xmark" %}</button>
</span>
