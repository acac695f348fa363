{% extends "office/dialog.html" %}

{% block title %}{% blocktranslate with number=ticket.number %}Reject ticket {{ number }}{% endblocktranslate %}{% endblock %}
{% block subtitle %}{% translate "A rejected ticket is never billed. This cannot be undone." %}{% endblock %}
{% block submit_label %}{% translate "Reject ticket" %}{% endblock %}
{% block submit_class %}danger{% endblock %}
