{% if ticket.status == "submitted" %}{% chip ticket.get_status_display "warning" %}
{% elif ticket.status == "signed" %}{% chip ticket.get_status_display "primary" icon="signature" %}
{% elif ticket.status == "approved" %}{% chip ticket.get_status_display "success" icon="check" %}
{% elif ticket.status == "rejected" %}{% chip ticket.get_status_display "danger" %}
{% elif ticket.status == "voided" %}{% chip ticket.get_status_display icon="ban" %}
{% else %}{% chip ticket.get_status_display %}{% endif %}
