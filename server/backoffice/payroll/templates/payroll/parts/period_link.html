<a href="?period_start={{ period.start.isoformat }}&amp;period_end={{ period.end.isoformat }}">{% translate "Show those days" %}</a>
