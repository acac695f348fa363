{% load time_entries %}
{% for flag in entry.flags %}
  {% with label=flag|flag_label %}
    <li class="row">
      {% icon_tile label.icon flag|flag_tone %}
      <span class="row-text"><span class="row-title">{{ label.title }}</span><small>{{ label.description }}</small></span>
    </li>
  {% endwith %}
{% endfor %}
