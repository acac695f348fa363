<span class="chip tone-success live-status-connected">{% icon "circle" %}{% translate "Live" %}</span>
<span class="chip tone-warning live-status-disconnected">{% icon "rotate" %}{% translate "Reconnecting" %}</span>
