{% if preview.error_message %}
  <p class="notice tone-danger">{% icon "circle-exclamation" %}<span>{{ preview.error_message }} <a href="{% url 'people:index' %}">{% translate "Open People" %}</a></span></p>
{% endif %}
{% if failed_count %}
  <p class="notice tone-danger">
    {% icon "circle-exclamation" %}
    <a href="{% url 'payroll:files' %}">{% blocktranslate count count=failed_count %}{{ count }} earlier export has not reached payroll.{% plural %}{{ count }} earlier exports have not reached payroll.{% endblocktranslate %}</a>
  </p>
{% endif %}
{% for gap in preview.gaps|slice:"-3:" %}
  <p class="notice tone-warning">
    {% icon "triangle-exclamation" %}
    <span>
      {% blocktranslate with start=gap.start|month_day end=gap.end|full_date %}No export covers {{ start }} – {{ end }}.{% endblocktranslate %}
      <a href="?period_start={{ gap.start.isoformat }}&amp;period_end={{ gap.end.isoformat }}">{% translate "Show those days" %}</a>
    </span>
  </p>
{% endfor %}
{% if preview.manual_adjustment_count %}
  <p class="notice tone-warning">
    {% icon "pen" %}
    {% blocktranslate count count=preview.manual_adjustment_count with format=integration.get_format_display %}The {{ format }} file cannot carry {{ count }} negative adjustment. After the export, it is listed under “Enter by hand”.{% plural %}The {{ format }} file cannot carry {{ count }} negative adjustments. After the export, they are listed under “Enter by hand”.{% endblocktranslate %}
  </p>
{% endif %}
{% if integration.format == "gusto" and preview.is_repeated_period and preview.workers %}
  <p class="notice tone-warning">{% icon "triangle-exclamation" %}{% translate "Gusto replaces a person's hours on each import. To add adjustments to their pay, leave them for the next period's file." %}</p>
{% endif %}
{% if period.end >= today %}
  <p class="notice tone-primary">{% icon "circle-info" %}{% translate "This period has not ended. Hours approved after you export go into the next file." %}</p>
{% endif %}
