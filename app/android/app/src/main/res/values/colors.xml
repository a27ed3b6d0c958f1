<resources>
    <color name="brand">#B20000</color>
    <color name="page">#F5F7FA</color>
</resources>
