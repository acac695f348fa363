<svg class="logo" viewBox="0 0 96 96" stroke-linecap="round" aria-hidden="true">
  <path d="M22.5 21v54M39.5 21v54M56.5 21v54M73.5 21v54" stroke="currentColor" stroke-width="9.5"/>
  <path class="logo-beam" d="M11.5 64.5l73-33" stroke-width="11"/>
</svg>
