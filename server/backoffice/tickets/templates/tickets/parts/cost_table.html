<div class="card table-card" tabindex="0" role="group" aria-label="{{ title }}">
  <table>
    <thead>
      <tr>
        <th scope="col">{{ title }}</th>
        <th class="numeric" scope="col">{{ quantity_title }}</th>
        <th class="numeric" scope="col">{{ cost_title }}</th>
        <th class="numeric" scope="col">{% translate "Amount" %}</th>
      </tr>
    </thead>
    <tbody>
      {% for line in lines %}
        <tr>
          <th class="row-title" scope="row">{{ line.name }}</th>
          <td class="numeric">{{ line.quantity|quantity }} {% firstof unit line.unit %}</td>
          <td class="numeric">{{ line.unit_cost_cents|money }}</td>
          <td class="numeric">{{ line.amount_cents|money }}</td>
        </tr>
      {% endfor %}
    </tbody>
  </table>
</div>
