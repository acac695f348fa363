{% extends "office/dialog.html" %}

{% block title %}{% blocktranslate with number=ticket.number %}Email ticket {{ number }}{% endblocktranslate %}{% endblock %}
{% block subtitle %}
  {% if ticket.status == "approved" %}
    {% translate "The PDF includes labor rates, markups and the grand total." %}
  {% else %}
    {% translate "The PDF shows what was signed, without labor rates or markups." %}
  {% endif %}
{% endblock %}
{% block submit_label %}{% translate "Send PDF" %}{% endblock %}
