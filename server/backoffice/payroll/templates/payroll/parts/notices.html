{% if preview.error_message %}
  <p class="notice tone-danger">{% icon "circle-exclamation" %}<span>{{ preview.error_message }} <a href="{% url 'people:index' %}">{% translate "Open People" %}</a></span></p>
{% endif %}
{% if failed_count %}
  <p class="notice tone-danger">
    {% icon "circle-exclamation" %}
    <span>
      {% blocktranslate count count=failed_count %}{{ count }} earlier export has not reached payroll.{% plural %}{{ count }} earlier exports have not reached payroll.{% endblocktranslate %}
      <a href="{% url 'payroll:files' %}">{% translate "Show files" %}</a>
    </span>
  </p>
{% endif %}
{% if unentered_count %}
  <p class="notice tone-danger">
    {% icon "pen" %}
    <span>
      {% blocktranslate count count=unentered_count %}Someone is overpaid until you enter {{ count }} earlier adjustment by hand.{% plural %}People are overpaid until you enter {{ count }} earlier adjustments by hand.{% endblocktranslate %}
      <a href="{% url 'payroll:manual_adjustments' %}">{% translate "Show adjustments" %}</a>
    </span>
  </p>
{% endif %}
{% if undecided.rejected_punch_count or undecided.correction_request_count %}
  <p class="notice tone-warning">
    {% icon "triangle-exclamation" %}
    <span>
      {% translate "Some hours may be missing." %}
      {% if undecided.rejected_punch_count %}
        <a href="{% url 'review:rejections' %}">{% blocktranslate count count=undecided.rejected_punch_count %}{{ count }} punch was not accepted.{% plural %}{{ count }} punches were not accepted.{% endblocktranslate %}</a>
      {% endif %}
      {% if undecided.correction_request_count %}
        <a href="{% url 'review:requests' %}">{% blocktranslate count count=undecided.correction_request_count %}{{ count }} reported problem has no answer.{% plural %}{{ count }} reported problems have no answer.{% endblocktranslate %}</a>
      {% endif %}
    </span>
  </p>
{% endif %}
{% if preview.excluded_period %}
  <p class="notice tone-warning">
    {% icon "triangle-exclamation" %}
    <span>
      {% blocktranslate with start=preview.excluded_period.start|full_date end=preview.excluded_period.end|full_date %}Approved hours of {{ start }} – {{ end }} are in no file. Unless you paid them another way, export them too.{% endblocktranslate %}
      {% include "payroll/parts/period_link.html" with period=preview.excluded_period %}
    </span>
  </p>
{% endif %}
{% for gap in preview.included_gaps %}
  <p class="notice tone-warning">
    {% icon "triangle-exclamation" %}
    <span>
      {% blocktranslate with start=gap.start|full_date end=gap.end|full_date %}This file also pays {{ start }} – {{ end }}, which no export covered. If you paid those days another way, export them first to keep them out of this file.{% endblocktranslate %}
      {% include "payroll/parts/period_link.html" with period=gap %}
    </span>
  </p>
{% endfor %}
{% if preview.manual_adjustment_count %}
  <p class="notice tone-warning">
    {% icon "pen" %}
    {% blocktranslate count count=preview.manual_adjustment_count with format=integration.get_format_display %}The {{ format }} file cannot carry {{ count }} negative adjustment. After the export, it is listed under “Enter by hand”.{% plural %}The {{ format }} file cannot carry {{ count }} negative adjustments. After the export, they are listed under “Enter by hand”.{% endblocktranslate %}
  </p>
{% endif %}
{% if integration.format == "gusto" and preview.is_overlapping_period and not preview.is_empty %}
  <p class="notice tone-primary">{% icon "circle-info" %}{% translate "Gusto replaces a person's hours on each upload. A second file for the same period leaves out everyone in the first; a file for other dates needs its own pay run." %}</p>
{% endif %}
{% if period.end >= today %}
  <p class="notice tone-primary">{% icon "circle-info" %}{% translate "This period has not ended. Hours approved after you export go into the next file." %}</p>
{% endif %}
